import { expect, it } from "vitest";
import { getPaperSize } from "./paper-size";
import { renderPoster, type PosterContent } from "./render-poster";

const CONTENT: PosterContent = {
  name: "Willow Studio",
  address: null,
  phoneLabel: "030 23125000",
  bookingCode: "K7M2QP",
  bookingUrl: "https://dayleaf.example/b/K7M2QP",
};

it.each(["name", "address"])("escapes markup in the business's %s", async (field) => {
  const html = await renderPoster({ ...CONTENT, [field]: "Cut & <i>Co" }, getPaperSize("DE"));

  expect(html).toContain("Cut &#38; &#60;i&#62;Co");
  expect(html).not.toContain("<i>");
});

it("shows only the phone number if the business has no address", async () => {
  expect(await renderPoster(CONTENT, getPaperSize("DE"))).toContain("<p>030 23125000</p>");
});
