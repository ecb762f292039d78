<resources>
    <!-- The values of helpers/colors.ts. -->
    <color name="rollsheet_background">#0C0D10</color>
    <color name="rollsheet_surface">#17191E</color>
    <color name="rollsheet_accent">#FFB224</color>
</resources>
