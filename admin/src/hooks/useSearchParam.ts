import { useSearchParams } from 'react-router';

/** Keeps one value in the URL, so that it survives a reload and the Back button. */
export function useSearchParam(name: string): [string, (value: string) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  return [
    searchParams.get(name) ?? '',
    (value) => setSearchParams({ [name]: value }, { replace: true }),
  ];
}
