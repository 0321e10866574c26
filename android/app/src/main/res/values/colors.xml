<resources>
    <!-- These values mirror src/theme/colors.ts and src/theme/artworkColors.ts. -->
    <color name="page_background">#1A1E16</color>
    <color name="emblem_background">#2C4A33</color>
    <color name="accent">#3B5A32</color>
</resources>
