import { showToast } from "@/components/ui/toast";
import type { AddEventResult, DeviceCalendarAdapter, DeviceCalendarEvent } from "@/lib/device/device-calendar";

export interface FakeDeviceCalendar extends DeviceCalendarAdapter {
  addedEvents: DeviceCalendarEvent[];
  /** What `addEvent` resolves to. */
  result: AddEventResult;
}

export function createFakeDeviceCalendar(): FakeDeviceCalendar {
  const calendar: FakeDeviceCalendar = {
    addedEvents: [],
    result: "closed",
    async addEvent(event) {
      if (calendar.result === "denied") return "denied";
      calendar.addedEvents.push(event);
      showToast({ title: "A phone opens a new calendar event", message: event.title });
      return calendar.result;
    },
  };
  return calendar;
}
