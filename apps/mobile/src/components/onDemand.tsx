import { useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code stays off the launch path. Unlike `lazy`, it shows as
 * soon as the code is there, without Suspense's delay, and retries after a failure.
 */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: ComponentType<Props> | undefined;
  const fetchCode = async () => (loaded ??= await load());

  function OnDemand(props: Props) {
    const [{ Loaded, failure }, setState] = useState<{
      Loaded?: ComponentType<Props>;
      failure?: Error;
    }>({ Loaded: loaded });
    useEffect(() => {
      if (!Loaded)
        fetchCode().then(
          component => setState({ Loaded: component }),
          (error: Error) => setState({ failure: error }),
        );
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded ? <Loaded {...props} /> : null;
  }

  return Object.assign(OnDemand, { preload: () => void fetchCode().catch(() => {}) });
}
