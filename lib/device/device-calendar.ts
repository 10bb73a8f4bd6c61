// The default entry point can open the event dialog only with calendar permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export interface DeviceCalendarEvent {
  title: string;
  startAt: string;
  endAt: string;
  location?: string;
  notes: string;
}

/** Android does not tell an app whether the event was saved, so there the dialog's result is always `closed`. */
export type AddEventResult = "saved" | "closed" | "denied";

export interface DeviceCalendarAdapter {
  /** Opens the system's dialog for a new event. Rejects if the device has no calendar app. */
  addEvent(event: DeviceCalendarEvent): Promise<AddEventResult>;
}

function isPermissionRequired(): boolean {
  return Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
}

export const nativeDeviceCalendar: DeviceCalendarAdapter = {
  async addEvent({ startAt, endAt, ...details }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) return "denied";
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
    });
    return action === "saved" ? "saved" : "closed";
  },
};
