/* Replaced below by the app's set-up. */
