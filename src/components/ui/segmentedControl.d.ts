import '@react-native-segmented-control/segmented-control';

// The component accepts this prop, but the package's types omit it.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}
