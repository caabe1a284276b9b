import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fileService } from "./file-service";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a cancelled pick returns null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickSpreadsheet()).toBeNull();
});

test("sharing a name again shares the new content", async () => {
  await fileService.shareFile({ name: "report.csv", mimeType: "text/csv", content: new Uint8Array([1, 2, 3]) });

  await fileService.shareFile({ name: "report.csv", mimeType: "text/csv", content: new Uint8Array([4]) });

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  expect([...(await new File(sharedUri).bytes())]).toEqual([4]);
});
