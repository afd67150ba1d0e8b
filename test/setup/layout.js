// Jest has no layout engine. These fixed measurements stand in for one.
const { Dimensions, View } = require("react-native");

const mockViewportLayout = { x: 0, y: 0, width: 390, height: 844 };
const mockRowLayout = { ...mockViewportLayout, height: 56 };

const { width, height } = mockViewportLayout;
const displayMetrics = { width, height, scale: 3, fontScale: 1 };
Dimensions.set({ window: displayMetrics, screen: displayMetrics });

// A bottom sheet animates and calls onChange and onClose only after a layout.
View.prototype.componentDidMount = function emitLayoutEvent() {
  this.props.onLayout?.({ nativeEvent: { layout: { ...mockViewportLayout } } });
};

// FlashList renders one viewport of rows plus its draw distance.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
  ),
  measureParentSize: () => ({ ...mockViewportLayout }),
  measureFirstChildLayout: () => ({ ...mockViewportLayout }),
  measureItemLayout: () => ({ ...mockRowLayout })
}));
