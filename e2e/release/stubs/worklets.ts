import { createStub } from './host';

/**
 * The globals of Reanimated and its worklets. There is no UI thread, so no worklet runs, and each
 * shared value keeps its initial value. `createReference` returns an object of the app's realm.
 */
export function createWorkletGlobals(createReference: () => object) {
  const isValueChanged = () => false;
  return {
    __workletsModuleProxy: new Proxy(
      {},
      {
        get: (_module, name) =>
          name === 'synchronizableGetBlocking' ? isValueChanged : createReference,
      },
    ),
    __reanimatedModuleProxy: createStub({
      getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
    }),
  };
}
