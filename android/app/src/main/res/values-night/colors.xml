<resources>
    <!-- The dark palette of src/theme/tokens.ts. -->
    <color name="theme_background">#171210</color>
    <color name="theme_surface">#241D19</color>
    <color name="theme_text_primary">#F7F0E8</color>
    <color name="theme_text_secondary">#B5A89D</color>
    <color name="theme_accent">#F0906A</color>
    <color name="theme_on_accent">#211915</color>
    <color name="theme_accent_surface">#40261B</color>
</resources>
