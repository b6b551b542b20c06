<resources>
    <string name="app_name">Second Supper</string>

    <string name="tonight">Tonight</string>
    <string name="tomorrow">Tomorrow</string>
    <string name="nothing_planned">Nothing planned</string>
    <string name="nothing_planned_tonight">Nothing planned tonight</string>

    <string name="widget_name">Tonight and tomorrow</string>
    <string name="widget_description">See what’s for dinner at a glance.</string>
    <string name="widget_plan_prompt">Tap to plan dinner</string>
    <string name="widget_preview_tonight">Tonight’s dinner</string>
    <string name="widget_preview_tomorrow">Tomorrow’s dinner</string>

    <string name="dinner_question">What’s for dinner?</string>
    <string name="open_app">Open Second Supper</string>
    <string name="close">Close</string>

    <!-- Feature names that App Actions matches. -->
    <string-array name="dinner_question_synonyms">
        <item>what\'s for dinner</item>
        <item>what\'s for tea</item>
        <item>tonight\'s dinner</item>
        <item>dinner</item>
    </string-array>
</resources>
