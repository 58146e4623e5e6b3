<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="M42,30 h24 a5,5 0 0 1 5,5 v41.2 a1.6,1.6 0 0 1 -2.5,1.3 L54,68 l-14.5,9.5 a1.6,1.6 0 0 1 -2.5,-1.3 V35 a5,5 0 0 1 5,-5 z M43.5,53 a2.5,2.5 0 0 1 5,0 v4 a2.5,2.5 0 0 1 -5,0 z M51.5,47 a2.5,2.5 0 0 1 5,0 v10 a2.5,2.5 0 0 1 -5,0 z M59.5,40.5 a2.5,2.5 0 0 1 5,0 v16.5 a2.5,2.5 0 0 1 -5,0 z" />
    </group>
</vector>
