export { ValueCard } from './components/ValueCard';
export { ValueBreakdownScreen } from './screens/ValueBreakdownScreen';
