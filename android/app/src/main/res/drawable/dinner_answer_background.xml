<inset xmlns:android="http://schemas.android.com/apk/res/android" android:inset="16dp">
    <shape>
        <solid android:color="@color/theme_accent_surface" />
        <corners android:radius="28dp" />
    </shape>
</inset>
