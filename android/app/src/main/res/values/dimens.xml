<resources>
    <dimen name="widget_radius">20dp</dimen>
    <dimen name="widget_inner_radius">14dp</dimen>
</resources>
