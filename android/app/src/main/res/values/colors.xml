<resources>
    <color name="brand">#4338CA</color>
    <color name="accent">@color/brand</color>
    <color name="window_background">#F7F7FC</color>
    <color name="bootsplash_background">@color/brand</color>
</resources>
