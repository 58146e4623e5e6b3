<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/surface"
    android:contentDescription="@string/app_name"
    android:src="@drawable/bootsplash_logo" />
