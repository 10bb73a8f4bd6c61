import { expect, it } from "vitest";
import { clientCacheSlice } from "./client-cache-slice";
import { clearSession } from "./session-slice";

const { reducer } = clientCacheSlice;

function buildAppointmentsAction(originalArgs, items) {
  return {
    type: "api/executeQuery/fulfilled",
    payload: { pages: [{ items }] },
    meta: { arg: { endpointName: "listAppointments", originalArgs } },
  };
}

it("keeps the first 50 upcoming appointments", () => {
  const appointments = Array.from({ length: 60 }, (_, index) => ({ id: index }));

  const state = reducer({}, buildAppointmentsAction({ period: "upcoming" }, appointments));

  expect(state.upcomingAppointments).toEqual(appointments.slice(0, 50));
});

it("ignores past appointments", () => {
  expect(reducer({}, buildAppointmentsAction({ period: "past" }, [{ id: 1 }]))).toEqual({});
});

it("is empty after the session ends", () => {
  expect(reducer({ upcomingAppointments: [{ id: 1 }], savedBusinesses: [{ id: 2 }] }, clearSession())).toEqual({});
});
