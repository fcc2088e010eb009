import { View } from 'react-native';

export const SubjectDot = ({ subject, color = subject.color, size = 10 }) => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
);
