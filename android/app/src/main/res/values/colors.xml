<resources>
    <color name="ink">#0B0B0C</color>
    <color name="accent">#8A1538</color>
</resources>
