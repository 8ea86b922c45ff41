import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useDispatch} from 'react-redux';

interface Mutation<Input, Result, State> {
  initiate(
    input: Input,
    options: {track: boolean},
  ): ThunkAction<Result, State, unknown, UnknownAction>;
}

/** A mutation's hook without its state, so that a row neither listens to the store nor renders for it. */
export const untracked =
  <Input, Result, State>(mutation: Mutation<Input, Result, State>) =>
  (): [(input: Input) => Result] => {
    const dispatch =
      useDispatch<ThunkDispatch<State, unknown, UnknownAction>>();
    return [input => dispatch(mutation.initiate(input, {track: false}))];
  };
