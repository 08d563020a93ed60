<resources>
    <color name="accent">#0B6B4B</color>
    <color name="bootsplash_background">#ffffff</color>
</resources>
