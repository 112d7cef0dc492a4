<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="-31" android:translateY="-30">
        <path android:pathData="M37,72V44a7.5,7.5 0 0 1 15,0v20.5" android:strokeColor="#ffffff" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M52,64.5a7.5,7.5 0 0 0 15,0V37m-6,6l6,-6 6,6" android:strokeColor="#ffffff" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
