import { useLocation } from 'react-router';

/** The page that the visitor asked for before a redirect to sign-in or to the company picker. */
export function useReturnPath(): string {
  const location = useLocation();
  return typeof location.state === 'string' && !location.state.startsWith('/companies') ? location.state : '/';
}
