<resources>
    <!-- The light values of src/theme/themes.ts. -->
    <color name="background">#F5F2ED</color>
    <color name="primary">#B3410A</color>

    <color name="icon_background">#000000</color>
</resources>
