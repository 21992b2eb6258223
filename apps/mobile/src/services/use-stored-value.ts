import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { ZodType } from "zod";

import { useServices } from "./services-context";

/** A small JSON value in key-value storage. */
export interface StoredValue<Value> {
  key: string;
  schema: ZodType<Value>;
  /** Applies while the value loads, and when it is absent or fails `schema`. */
  defaultValue: Value;
}

/** Reads and writes `storedValue`. All components that use one key share its state. */
export function useStoredValue<Value>({ key, schema, defaultValue }: StoredValue<Value>) {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ["storedValue", key],
    queryFn: async () => {
      const json = await keyValueStorage.getItem(key);
      const result = schema.safeParse(json === null ? defaultValue : JSON.parse(json));
      return { value: result.success ? result.data : defaultValue };
    },
    // A refetch could return the previous value of a write in progress.
    staleTime: "static",
    gcTime: Infinity,
  });
  const { mutate: writeValue } = useMutation({
    mutationFn: (value: Value) => keyValueStorage.setItem(key, JSON.stringify(value)),
  });
  function setValue(value: Value): void {
    queryClient.setQueryData(["storedValue", key], { value });
    writeValue(value);
  }
  return {
    value: query.data ? query.data.value : defaultValue,
    isLoaded: !query.isPending,
    setValue,
  };
}
