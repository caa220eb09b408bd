import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { FormRoute } from '@/src/lib/booking/values';
import { FormGate } from './FormGate';

export interface FormProps {
  route: FormRoute;
}

/** Makes a screen of a form, which then mounts only when it has something to work with. */
export function behindGate(
  pathname: FormRoute['pathname'],
  Form: ComponentType<FormProps>,
): () => ReactElement {
  return function GatedForm() {
    const route = {
      pathname,
      params: useLocalSearchParams<Record<string, string>>(),
    };
    return (
      <FormGate route={route}>
        <Form route={route} />
      </FormGate>
    );
  };
}
