<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="?android:attr/colorControlHighlight">
    <item>
        <shape>
            <solid android:color="@color/theme_accent" />
            <corners android:radius="26dp" />
        </shape>
    </item>
</ripple>
