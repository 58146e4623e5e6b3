<resources>
    <color name="background">#F6F6F9</color>
    <color name="surface">#FFFFFF</color>
    <color name="accent">#B93F0B</color>
    <color name="icon_background">#FF8A4C</color>
</resources>
