<resources>
    <color name="accent">#FF6B8E</color>
</resources>
