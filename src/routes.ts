// Named here, not found by expo-router, because the browser preview is a second Expo root.
export const routes = require.context('../app');
