// Shapes are drawn in SVG and words with the app's Text, so that words wrap and follow the text size setting.
export { BarChart } from './BarChart';
export { BarList } from './BarList';
export { Legend } from './Legend';
export { LineChart } from './LineChart';
export { MatrixChart } from './MatrixChart';
export { PieChart } from './PieChart';
export { Plot } from './Plot';
export { RadarChart } from './RadarChart';
