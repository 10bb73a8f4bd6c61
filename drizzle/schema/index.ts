export * from "./accounts";
export * from "./bookings";
export * from "./businesses";
export * from "./clients";
export * from "./hours";
export * from "./notifications";
export * from "./services";
export * from "./staff";
