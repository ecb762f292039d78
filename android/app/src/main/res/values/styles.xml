<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/rollsheet_accent</item>
        <item name="android:windowBackground">@color/rollsheet_background</item>
        <item name="android:statusBarColor">@color/rollsheet_background</item>
        <item name="android:navigationBarColor">@color/rollsheet_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
