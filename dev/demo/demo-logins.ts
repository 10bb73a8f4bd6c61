interface DemoLogin {
  role: string;
  name: string;
  email: string;
}

export const DEMO_LOGINS = {
  salonOwner: { role: "Salon owner", name: "Ana Silva", email: "owner@example.com" },
  staffMember: { role: "Staff member", name: "Ben Adler", email: "staff@example.com" },
  client: { role: "Client", name: "Mia Kranz", email: "client@example.com" },
  clinicOwner: { role: "Clinic owner", name: "Dr. Ngozi Okafor", email: "clinic@example.com" },
} satisfies Record<string, DemoLogin>;
