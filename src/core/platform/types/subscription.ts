export type Unsubscribe = () => void;
export type Listener<Value> = (value: Value) => void;
