import axios, { type AxiosResponse } from 'axios';
import { useEffect, useState } from 'react';

import type { Faults } from '@/dev/server/faults';

import { API_BASE_URL } from '../api-base-url';

const FAULTS_URL = `${API_BASE_URL}/dev/faults`;

type ServerFaults = {
  /** Undefined while loading, and null if the development server does not answer. */
  faults: Faults | null | undefined;
  updateFaults: (changes: Partial<Faults>) => Promise<void>;
};

function readFaults(request: Promise<AxiosResponse<Faults>>): Promise<Faults | null> {
  return request.then((response) => response.data).catch(() => null);
}

export function useServerFaults(): ServerFaults {
  const [faults, setFaults] = useState<Faults | null>();

  useEffect(() => {
    void readFaults(axios.get(FAULTS_URL)).then(setFaults);
  }, []);

  async function updateFaults(changes: Partial<Faults>): Promise<void> {
    setFaults(await readFaults(axios.put(FAULTS_URL, { ...faults, ...changes })));
  }

  return { faults, updateFaults };
}
