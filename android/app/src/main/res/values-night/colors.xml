<resources>
    <color name="background">#09090B</color>
    <color name="surface">#131318</color>
    <color name="accent">#FF8A4C</color>
</resources>
