import * as Location from "expo-location";

export const location = {
  requestAccess: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async read() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
