<resources>
    <!-- The dark values of src/theme/themes.ts. -->
    <color name="background">#100F0E</color>
    <color name="primary">#FF8A4C</color>
</resources>
