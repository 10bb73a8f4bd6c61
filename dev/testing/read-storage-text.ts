import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns every key and value that the app has stored, including those of the fake secure storage. */
export async function readStorageText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
