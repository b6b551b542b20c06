<resources>
    <!-- The background of the icon and the splash screen, in both colour schemes. -->
    <color name="accent">#B44A22</color>

    <!-- The light palette of src/theme/tokens.ts. -->
    <color name="theme_background">#FAF6F0</color>
    <color name="theme_surface">#FFFFFF</color>
    <color name="theme_text_primary">#211915</color>
    <color name="theme_text_secondary">#6B5F57</color>
    <color name="theme_accent">#B44A22</color>
    <color name="theme_on_accent">#FFFFFF</color>
    <color name="theme_accent_surface">#FCE9DD</color>
</resources>
