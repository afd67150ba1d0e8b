// Jest has no layout engine. With these sizes FlashList renders one viewport
// of rows plus its draw distance, as it does on a phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  const rowLayout = { ...viewportLayout, height: 56 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: () => ({ ...viewportLayout }),
    measureFirstChildLayout: () => ({ ...viewportLayout }),
    measureItemLayout: () => ({ ...rowLayout })
  };
});
