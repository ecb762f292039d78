<resources>
    <style name="AppTheme" parent="BaseTheme">
        <!-- react-native-navigation applies the system bar insets only when this is false. -->
        <item name="android:windowOptOutEdgeToEdgeEnforcement">false</item>
    </style>
</resources>
