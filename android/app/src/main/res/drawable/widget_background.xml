<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/theme_accent_surface" />
    <corners android:radius="@dimen/widget_radius" />
</shape>
