"""Exports a network to ONNX with its weights stored as float16, which halves the file."""

import warnings
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import nn

from shards import CROP_SIZE

MIN_COMPRESSED_VALUE_COUNT = 1000


def compress_weights(graph: onnx.GraphProto) -> None:
    """ONNX Runtime folds the inserted casts at load time, so inference stays float32."""
    for initializer in graph.initializer:
        name, values = initializer.name, numpy_helper.to_array(initializer)
        if values.dtype == np.float32 and values.size >= MIN_COMPRESSED_VALUE_COUNT:
            initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), f"{name}.half"))
            graph.node.insert(
                0, helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
            )


def export_network(
    network: nn.Module, output_name: str, has_variable_size: bool, output_path: Path
) -> None:
    example = torch.zeros(1, CROP_SIZE, CROP_SIZE, 3, dtype=torch.uint8)
    # ONNX Runtime folds the padding constants that the exporter reports it cannot.
    warnings.filterwarnings("ignore", message="Constant folding")
    torch.onnx.export(
        network.eval(),
        (example,),
        output_path,
        input_names=["pixels"],
        output_names=[output_name],
        dynamic_axes={"pixels": {1: "height", 2: "width"}} if has_variable_size else None,
        opset_version=20,
        dynamo=False,
    )
    model = onnx.load(output_path)
    compress_weights(model.graph)
    onnx.save(model, output_path)
