<resources>
    <color name="accent">#A9A4FF</color>
    <color name="window_background">#0D0D16</color>
</resources>
