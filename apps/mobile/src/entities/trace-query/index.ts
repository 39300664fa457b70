export { TraceButton } from './TraceButton';
export { TraceQueryProvider, useTraceQuery } from './TraceQueryProvider';
