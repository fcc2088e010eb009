import { SvgXml } from 'react-native-svg';

export const Markup = ({ svg, width, height }) => <SvgXml xml={svg} width={width} height={height} />;
