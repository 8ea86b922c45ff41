import {type Context, useContext} from 'react';

export const useProvided = <Value>(context: Context<Value | null>): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A component is outside its provider');
  }
  return value;
};
