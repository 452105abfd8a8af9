import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createNativePrinter } from "@/src/services/print/native-printer";

jest.mock("expo-print", () => ({
  Orientation: { portrait: "portrait", landscape: "landscape" },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/random.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///font.ttf" }) }) },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (...pathParts) {
    return {
      uri: pathParts.join("/"),
      base64: async () => "Zm9udA==",
      move: async () => undefined,
    };
  },
}));

const JOB = { html: "<style></style>", pageWidthPoints: 842, pageHeightPoints: 595 };

beforeEach(() => jest.clearAllMocks());

it("renders the PDF at the job's page size, with inlined fonts", async () => {
  await createNativePrinter().print(JOB);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining(
      "font-family: Inter_400Regular; src: url(data:font/ttf;base64,Zm9udA==)",
    ),
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

it("opens the print dialog in the orientation of the pages", async () => {
  await createNativePrinter().print(JOB);
  expect(printAsync).toHaveBeenCalledWith({
    uri: "file:///cache/Chalkdeck.pdf",
    orientation: "landscape",
  });
});

it("treats a closed print dialog as no failure", async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }));
  await expect(createNativePrinter().print(JOB)).resolves.toBeUndefined();
});

it("rejects when the print job fails", async () => {
  printAsync.mockRejectedValueOnce(new Error("Printer offline"));
  await expect(createNativePrinter().print(JOB)).rejects.toThrow("Printer offline");
});

it("shares the PDF under the given name", async () => {
  await createNativePrinter().sharePdf(JOB, "Tuesday.pdf");
  expect(shareAsync.mock.calls[0][0]).toBe("file:///cache/Tuesday.pdf");
});
