import { specProblems } from '../../scripts/android/specMatch';

const SPEC = `package app.specs;
public abstract class NativeLampSpec extends ReactContextBaseJavaModule {
  protected final void emitOnChange() {}
  public abstract void dim(double level, Promise promise);
  public abstract boolean isLit();
}`;

const KOTLIN = `import app.specs.NativeLampSpec
class LampModule(context: ReactApplicationContext) : NativeLampSpec(context) {
    override fun dim(level: Double, promise: Promise) { emitOnChange() }
    override fun isLit(): Boolean = true
}
val factories = mapOf(
    NativeLampSpec.NAME to ::LampModule,
)`;

test('a module that matches its spec has no problems', () => {
    expect(specProblems(SPEC, [KOTLIN])).toEqual([]);
});

test.each([
    [': NativeLampSpec(', ': Other(', 'No Kotlin class extends NativeLampSpec'],
    ['app.specs', 'com.facebook.fbreact.specs', 'LampModule does not import app.specs.NativeLampSpec'],
    ['level: Double', 'level: Float', 'LampModule does not override dim(Double, Promise): Unit'],
    ['{ emitOnChange() }', '= emitOnChange()', 'LampModule does not override dim(Double, Promise): Unit'],
    ['isLit(): Boolean', 'isLit(): Boolean?', 'LampModule does not override isLit(): Boolean'],
    ['override fun isLit', '// override fun isLit', 'LampModule does not override isLit(): Boolean'],
    ['emitOnChange()', 'emitOnChange(); emitOnGlow()', 'LampModule calls emitOnGlow, which does not exist'],
    ['emitOnChange()', '', 'LampModule never calls emitOnChange'],
    ['::LampModule', '::OtherModule', 'LampModule is not registered'],
])('changing %j to %j is caught', (before, after, problem) => {
    expect(specProblems(SPEC, [KOTLIN.replace(before, after)])).toEqual([problem]);
});
