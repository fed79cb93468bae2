import { Pressable, Text, View } from 'react-native';

interface SegmentedControlMockProps {
  values: string[];
  selectedIndex: number;
  onChange: (event: { nativeEvent: { selectedSegmentIndex: number } }) => void;
}

/** On iOS the segments are native views, which the test renderer cannot see. */
export function SegmentedControlMock({
  values,
  selectedIndex,
  onChange,
}: SegmentedControlMockProps) {
  return (
    <View role="tablist">
      {values.map((label, index) => (
        <Pressable
          key={label}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange({ nativeEvent: { selectedSegmentIndex: index } })}
        >
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
