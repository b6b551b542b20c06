<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical"
    android:paddingStart="10dp"
    android:paddingTop="8dp"
    android:paddingEnd="8dp"
    android:paddingBottom="8dp">

    <TextView
        style="@style/Overline"
        android:text="@string/tonight"
        android:textColor="@color/theme_accent" />

    <!-- textSize applies on Android 7, which has no autosizing. -->
    <TextView
        android:id="@+id/tonight_title"
        style="@style/WidgetTitle"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginTop="4dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="24sp"
        android:autoSizeMinTextSize="12sp"
        android:autoSizeTextType="uniform"
        android:maxLines="3"
        android:text="@string/widget_preview_tonight"
        android:textSize="16sp" />

    <TextView
        android:id="@+id/tonight_detail"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:ellipsize="end"
        android:maxLines="1"
        android:textColor="@color/theme_text_secondary"
        android:textSize="12sp"
        android:visibility="gone" />
</LinearLayout>
