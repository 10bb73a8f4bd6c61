import type { CreateBusinessInput } from "@/shared/schemas/business";
import type { Hours, Shift, TimeRange } from "@/shared/schemas/hours";
import type { CreateServiceInput } from "@/shared/schemas/service";
import { DEMO_LOGINS } from "./demo-logins";

interface DemoStaffMember {
  name: string;
  email: string;
  title: string;
  hours: Hours;
  serviceNames: string[];
  isInvitePending?: boolean;
}

export interface DemoBusiness {
  details: Pick<CreateBusinessInput, "name" | "category" | "phone" | "email" | "address" | "cancelCutoffMin">;
  services: Omit<CreateServiceInput, "staffIds">[];
  owner: DemoStaffMember;
  employees: DemoStaffMember[];
  clientCount: number;
}

function buildShifts(weekdays: number[], start: string, end: string, breaks: TimeRange[] = []): Shift[] {
  return weekdays.map((weekday) => ({ weekday, start, end, breaks }));
}

export const DEMO_SALON: DemoBusiness = {
  details: {
    name: "Willow Studio",
    category: "hair_salon",
    phone: "503 555 0100",
    email: "hello@willow.example",
    address: "14 Alder Street, Portland",
    cancelCutoffMin: 120,
  },
  services: [
    { name: "Cut & finish", description: "Wash, cut and blow-dry", durationMin: 60, bufferMin: 10, priceMinor: 6500 },
    { name: "Full colour", description: "Roots to ends, toned", durationMin: 90, bufferMin: 15, priceMinor: 12000 },
    { name: "Skin fade", description: "Clipper fade and line-up", durationMin: 45, bufferMin: 0, priceMinor: 4000 },
    { name: "Beard trim", description: "Shape and hot towel", durationMin: 30, bufferMin: 0, priceMinor: 2500 },
    { name: "Gel manicure", description: "Shape, care and colour", durationMin: 45, bufferMin: 10, priceMinor: 4500 },
  ],
  owner: {
    ...DEMO_LOGINS.salonOwner,
    title: "Senior stylist",
    serviceNames: ["Cut & finish", "Full colour"],
    hours: {
      shifts: buildShifts([1, 2, 3, 4, 5, 6], "09:00", "17:00", [{ start: "12:30", end: "13:15" }]),
      autoBreakRule: null,
    },
  },
  employees: [
    {
      ...DEMO_LOGINS.staffMember,
      title: "Barber",
      serviceNames: ["Skin fade", "Beard trim", "Cut & finish"],
      hours: {
        shifts: buildShifts([0, 1, 3, 4, 5, 6], "09:00", "17:30"),
        autoBreakRule: { afterMin: 180, breakMin: 30 },
      },
    },
    {
      name: "Cleo Varga",
      email: "cleo@example.com",
      title: "Nail artist",
      serviceNames: ["Gel manicure"],
      hours: {
        shifts: [...buildShifts([0, 1, 2, 3, 5], "09:15", "13:00"), ...buildShifts([1, 2, 3, 5], "15:00", "19:00")],
        autoBreakRule: null,
      },
    },
    {
      name: "Dev Patel",
      email: "dev@example.com",
      title: "Colourist",
      serviceNames: ["Full colour", "Cut & finish"],
      hours: {
        shifts: buildShifts([2, 4, 5, 6], "11:00", "20:00", [{ start: "15:00", end: "15:30" }]),
        autoBreakRule: null,
      },
      isInvitePending: true,
    },
  ],
  clientCount: 320,
};

export const DEMO_CLINIC: DemoBusiness = {
  details: {
    name: "Harbour Dental",
    category: "dental_clinic",
    phone: "503 555 0101",
    email: "desk@harbour.example",
    address: "2 Quay Road, Portland",
    cancelCutoffMin: 1440,
  },
  services: [
    { name: "Check-up and clean", description: "Exam and polish", durationMin: 45, bufferMin: 15, priceMinor: 9500 },
    { name: "Filling", description: "One tooth, white composite", durationMin: 60, bufferMin: 15, priceMinor: 18000 },
    { name: "Consultation", durationMin: 20, bufferMin: 10, priceMinor: 4000 },
  ],
  owner: {
    ...DEMO_LOGINS.clinicOwner,
    title: "Dentist",
    serviceNames: ["Check-up and clean", "Filling", "Consultation"],
    hours: {
      shifts: buildShifts([1, 2, 3, 4, 5], "08:30", "16:00", [{ start: "12:00", end: "13:00" }]),
      autoBreakRule: null,
    },
  },
  employees: [],
  clientCount: 120,
};
