<!-- Generated from assets/logo.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M22.4 3.6a2.6 2.6 0 0 1 3.2 0C29.8 6.8 34.6 8.6 39.7 9.2A2.6 2.6 0 0 1 42 11.8V23C42 33.6 35.6 41 25 45.2C30.5 41.5 33 38.2 31.8 35C30.6 31.8 26 30.8 23.6 29.4C21.2 28 22.6 26.4 25.4 25C27.4 24 27.8 22.4 25.6 21.4C26 22.6 24.4 23.2 22.2 24C17.8 25.6 15.2 28.2 18.2 31.4C20 33.3 23 34.4 22.4 36.4C21.9 38 18.8 39.2 15 39.9C9.2 35.7 6 30 6 23V11.8A2.6 2.6 0 0 1 8.3 9.2C13.4 8.6 18.2 6.8 22.4 3.6ZM24 11.6a3.6 3.6 0 1 0 0 7.2a3.6 3.6 0 0 0 0-7.2Z" />
    </group>
</vector>
