/** Replaced by the bundler with the ports of the backend that serves the preview. */
declare const BACKEND_PORTS: import('../backendAddress').BackendPorts;

declare module '*.css';

declare module '*?url' {
  const url: string;
  export default url;
}
