<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/theme_surface" />
    <corners android:radius="@dimen/widget_inner_radius" />
</shape>
