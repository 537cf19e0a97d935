import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

describe("a file with a first name column", () => {
  test.each(["Anniversary", "Email Address", "Middle Name", "Mobile Phone", "Categories"])(
    "is a personal sheet although it has the column %s",
    (name) => {
      const result = parseCsvLines([`First Name,Birthday,${name},Gift ideas`, "Ida,,,Tulips"]);

      expect(result).toMatchObject({
        errors: [{ code: "dateMissing" }],
        ignoredColumnNames: ["Gift ideas"],
      });
    },
  );

  test.each([
    ["Outlook's empty date", "Ida,0/0/00,"],
    ["a system group of Google", "Ida,,* myContacts"],
  ])("is an address book when it holds %s", (_, row) => {
    const result = parseCsvLines(["First Name,Birthday,Labels", row]);

    expect(result).toMatchObject({ errors: [], undatedContactCount: 1 });
  });

  test("is an address book with the header of Outlook in French", () => {
    const result = parseCsvLines([
      "Titre,Prénom,Deuxième prénom,Nom,Tél. mobile,Anniversaire,Catégories",
      ",Ida,,Marsh,,,",
    ]);

    expect(result).toMatchObject({ errors: [], undatedContactCount: 1 });
  });
});
